import type { DietaryNeed } from '@/domain/packs/vocabulary';

import { NUTS } from './labels';

/** `isCovered` is false when the chips leave some of the term unchecked, as sesame does "seeds". */
export type Term = { needs: readonly DietaryNeed[]; isCovered: boolean };
type TermList = [needs: readonly DietaryNeed[], singulars: string][];

/** Common misspellings are here on purpose. */
const COVERED: TermList = [
  [NUTS, 'nut, nut butter, 🥜'],
  [
    ['peanuts'],
    'peanut, penut, pea nut, peanut butter, groundnut, ground nut, monkey nut, arachis, satay',
  ],
  [
    ['tree-nuts'],
    'tree nut, treenut, almond, brazil, brazil nut, cashew, cashew nut, cashewnut, hazelnut, hazlenut, hazel nut, cobnut, macadamia, macadamia nut, pecan, pecan nut, pistachio, pistachio nut, walnut, marzipan, praline, nutella',
  ],
  [
    ['gluten'],
    'gluten, glutten, glutin, gf, coeliac, cœliac, celiac, ceoliac, celiak, wheat, barley, rye, oat, spelt, semolina, flour',
  ],
  [
    ['milk'],
    'milk, cow milk, cows milk, goats milk, dairy, diary, df, lactose, cmpa, cmpi, cma, casein, whey, cheese, butter, buttermilk, cream, ice cream, yoghurt, yogurt, 🥛, 🧀',
  ],
  [['eggs'], 'egg, egg white, egg yolk, mayonnaise, mayo, meringue, 🥚'],
  [['fish'], 'fish, cod, haddock, salmon, tuna, mackerel, sardine, trout, anchovy, anchovies, 🐟'],
  [['crustaceans'], 'crustacean, prawn, shrimp, crab, lobster, crayfish, langoustine, scampi'],
  [
    ['molluscs'],
    'mollusc, mollusk, mussel, oyster, clam, cockle, scallop, squid, calamari, octopus, snail',
  ],
  [['crustaceans', 'molluscs'], 'shellfish, shell fish, shelfish'],
  [['crustaceans', 'fish', 'molluscs'], 'seafood, sea food'],
  [['celery'], 'celery, celeriac'],
  [['lupin'], 'lupin, lupine, lupin flour'],
  [['mustard'], 'mustard, mustard seed'],
  [['sesame'], 'sesame, seasame, sesami, sesame seed, tahini, hummus, houmous, humous'],
  [['soya'], 'soya, soy, soybean, soy bean, soya bean, tofu, edamame'],
  [['sulphites'], 'sulphite, sulfite, sulphur dioxide, sulfur dioxide, so2'],
  [
    ['vegetarian'],
    'vegetarian, vegitarian, vegeterian, veggie, veggy, vegie, veg, meat, pescatarian, pescetarian',
  ],
  [['vegan'], 'vegan, plant based'],
  [['halal'], 'halal, halaal, hallal, halal meat, non halal meat'],
  [['kosher'], 'kosher, kosher meat'],
  [[], 'non veg, non vegetarian'],
];

const NOT_COVERED: TermList = [
  [NUTS, 'pine nut, pinenut'],
  [['tree-nuts'], 'chestnut'],
  [['sesame'], 'seed'],
  [['lupin', 'peanuts', 'soya'], 'legume, pulse'],
  [['vegetarian'], 'jain'],
  [
    [],
    'coco nut, egg plant, butter nut, butter bean, water chestnut, red meat, sunflower seed, pumpkin seed, poppy seed',
  ],
];

function entries(list: TermList, isCovered: boolean): [string, Term][] {
  return list.flatMap(([needs, singulars]) =>
    singulars.split(', ').map((singular): [string, Term] => [singular, { needs, isCovered }]),
  );
}

const TERMS = new Map([...entries(COVERED, true), ...entries(NOT_COVERED, false)]);

export const MOST_WORDS_IN_A_TERM = 3;

/** Looks up lower-case words, as they are, as a plural or run on as in "nutfree" and "eggless". */
export function termFor(phrase: string): Term | undefined {
  return (
    TERMS.get(phrase) ??
    TERMS.get(phrase.replace(/s$/, '')) ??
    TERMS.get(phrase.replace(/(?:es|free|less|allergy)$/, ''))
  );
}

function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** Words around a need that name no food. */
export const FILLER =
  wordSet(`a about absolutely after all allergen allergens allergic allergies allergy
  alergic alergy allowed also always am an anaphylactic anaphylaxis and antihistamine antihistamines any
  anything are as ask at avoid avoiding avoids bad bag baked be because before bring bringing brings but by call
  can cannot cant careful carries carry check child completely contain containing contains cooked dad definitely diet
  dietary disease dislikes do does doesnt dont drink eat eating eats eg either else epi epipen epipens especially etc
  even except fine food foods for free from gets give had has have he her hes highly his i if in inc
  including ingredients intolerance intolerances intolerant is isnt it its jext just keep keeps kind kinds
  know known sure unknown unsure like likes may mild mildly
  mom mum must need needs neither never no non none nor not of ok okay on only or other own parent parents pen
  piriton please pls plus possible possibly prefers product products protein raw reaction reactions reacts really
  requirements sensitive sensitivity serious severe severely she shes should slight slightly so some strict strictly
  suspected tbc thank thanks that the their them they though to too trace traces unless very we will with without wont yes you`);

/** An answer of "no" needs one of these, and may be padded out with `NOTHING_PADDING`. */
export const NOTHING_WORDS = wordSet(
  'none no n na nil nope nothing nka 0 false everything anything applicable',
);

export const NOTHING_PADDING =
  wordSet(`a all allergens allergies allergy at aware diet dietary eat eats can food
  has he i intolerances issues know known needs not of or requirements restrictions she special thank thanks that we x you`);
