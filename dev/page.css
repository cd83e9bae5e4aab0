:root { color-scheme: light dark; overscroll-behavior: none; }
html, body, #root { height: 100%; }
#root { display: flex; }

/* A phone-wide column in a desktop window. The transform keeps sheets inside it. */
html > body { max-width: 480px; margin: 0 auto; overflow: hidden; transform: translateZ(0); }
