// Everything here loads apart from the gate, through `lazy-screen.tsx`. Import it from nowhere else.
// There is one such module, because Metro puts whatever two of them share in the first script.
export { Calendar } from '../calendar/Calendar';
export { UnsavedForm } from '../forms/UnsavedForm';
export { History } from '../history/History';
export { FocusStep } from '../power-list/FocusStep';
export { NoteField } from '../power-list/NoteField';
export { Profile } from '../profile/Profile';
export { MasterList } from '../tasks/MasterList';
export { Today } from '../today/Today';
