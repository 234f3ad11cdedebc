import { phrases } from '@athlete/core/coach/wording';

const JOINTS = `knees?|knee ?caps?|patella*|ankles?|shins?|achilles|heels?|foot|feet|arch|arches|toes?|hips?|groin|wrists?|elbows?|
  neck|spine|tailbone|ribs?|joints?|tendons?|bones?|fingers?|pinky|thumbs?|jaw|collarbone|it ?band|itb|tibia|
  metatarsal*|peroneal*|fingernails?|toenails?|head|eyes?|ears?|stomach|throat|belly|tummy|skin|knuckles?|pelvis|sacrum|coccyx|instep|soles?`;
const MUSCLES = `legs?|quads?|hamstrings?|hamm(y|ys|ies)|calf|calves|glutes?|butt|thighs?|adductors?|piriformis|flexors?|soleus|arms?|
  biceps?|triceps?|forearms?|shoulders?|pecs?|chest|lats?|traps?|back|abs|muscles?|body|hands?|delts?|buttocks?`;

/** The parts that training does not work: when one is the subject, it is usually a complaint. */
export const VULNERABLE_PART = phrases(`
  knees?, knee ?caps?, patella*, ankles?, shins?, achilles, heels?, foot, arch, arches, toes?, hips?, groin,
  wrists?, elbows?, spine, tailbone, ribs?, joints?, tendons?, it ?band, itb, tibia*, metatarsal*, peroneal*`);

export const BODY_PART = phrases(`(${JOINTS}|${MUSCLES})`);

/** Words for discomfort that hard training also causes. Their setting decides. */
export const HURT = phrases(
  'hurt, hurts, hurting, ach(e|es|ed|ing|y|ey), kills, scream(s|ing), discomfort, irritat*, cramp*',
);
