import path from 'node:path';

/** npm runs scripts in the project's root, and keeps where the command was typed in INIT_CWD. */
export const resolveTypedPath = (typed) => path.resolve(process.env.INIT_CWD ?? '', typed);
