export { dropTemplateDatabase as default } from '@fach/server/test/template-database';
