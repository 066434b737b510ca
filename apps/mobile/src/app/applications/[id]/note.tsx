export { NoteScreen as default } from '../../../features/applications/note-screen.tsx';
