export { selectProgramme, selectProgrammeOf, selectTexts } from './slice';
