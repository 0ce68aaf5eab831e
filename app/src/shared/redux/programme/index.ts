export {
  selectProgramme,
  selectProgrammeOf,
  selectTexts,
  selectTextsOf,
} from './slice';
