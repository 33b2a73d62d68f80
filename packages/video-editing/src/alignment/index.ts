export { alignScript, type ScriptAlignment } from './alignScript.ts';
