<resources>
    <string name="app_name">Bagwright</string>
</resources>
