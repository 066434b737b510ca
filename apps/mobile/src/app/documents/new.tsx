export { NewDocumentScreen as default } from '../../features/documents/new-document-screen.tsx';
