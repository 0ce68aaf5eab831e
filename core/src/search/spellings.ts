/** British stems with their American forms. Stems, because "aerosol" and "hour" must stay. */
const AMERICAN: [british: string, american: string][] = [
  ['aem', 'em'],
  ['paed', 'ped'],
  ['aesth', 'esth'],
  ['aetio', 'etio'],
  ['gynaec', 'gynec'],
  ['faec', 'fec'],
  ['caec', 'cec'],
  ['caes', 'ces'],
  ['naev', 'nev'],
  ['chimaer', 'chimer'],
  ['oedem', 'edem'],
  ['oesoph', 'esoph'],
  ['oestr', 'estr'],
  ['foet', 'fet'],
  ['coeli', 'celi'],
  ['coele', 'cele'],
  ['rrhoe', 'rrhe'],
  ['pnoe', 'pne'],
  ['amoeb', 'ameb'],
  ['homoeo', 'homeo'],
  ['manoeuvre', 'maneuver'],
  ['tumour', 'tumor'],
  ['humour', 'humor'],
  ['colour', 'color'],
  ['behaviour', 'behavior'],
  ['labour', 'labor'],
  ['harbour', 'harbor'],
  ['neighbour', 'neighbor'],
  ['favour', 'favor'],
  ['odour', 'odor'],
  ['vapour', 'vapor'],
  ['centred', 'centered'],
  ['centre', 'center'],
  ['fibre', 'fiber'],
  ['goitre', 'goiter'],
  ['litre', 'liter'],
  ['metre', 'meter'],
  ['titre', 'titer'],
  ['sulph', 'sulf'],
  ['leuco', 'leuko'],
  ['mould', 'mold'],
  ['ageing', 'aging'],
  ['aluminium', 'aluminum'],
  ['analogue', 'analog'],
  ['defence', 'defense'],
  ['licence', 'license'],
  ['programme', 'program'],
  ['counsell', 'counsel'],
  ['labell', 'label'],
  ['modell', 'model'],
  ['signall', 'signal'],
  ['travell', 'travel'],
  ['α', 'alpha'],
  ['β', 'beta'],
  ['γ', 'gamma'],
];

const americanOf = new Map(AMERICAN);
const BRITISH_STEM = new RegExp([...americanOf.keys()].join('|'), 'g');
const BRITISH_ENDING = /(...[iy])s(?=at|e[drs]?$|ers$|ing$)/;

/** A folded word as American medical writing spells it, with Greek letters written out. */
export const inAmericanSpelling = (word: string) =>
  word
    .replace(BRITISH_STEM, stem => americanOf.get(stem) ?? stem)
    .replace(BRITISH_ENDING, '$1z');
