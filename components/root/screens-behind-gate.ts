// Everything here loads apart from the gate, through `lazy-screen.tsx`. Import it from nowhere else.
export { Calendar } from '../calendar/Calendar';
export { History } from '../history/History';
export { Profile } from '../profile/Profile';
export { MasterList } from '../tasks/MasterList';
export { Today } from '../today/Today';
