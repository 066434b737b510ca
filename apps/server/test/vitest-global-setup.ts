export { createTemplateDatabase as setup, dropTemplateDatabase as teardown } from './template-database.ts';
