import type { Hazard } from '@/domain/packs/vocabulary';

function anyOf(...patterns: string[]) {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i');
}

/** Words that give a hazard away, whether or not it is tagged. */
export const HAZARD_WORDS: Record<Hazard, RegExp> = {
  'small-parts': anyOf(
    'marbles|(?<=\\b(a|one|each|glass) )marble(?! (cake|sponge|effect|pattern|swirl))',
    'beads?(?! of)|googly|sequins?|bouncy balls?|(stick-on|craft|plastic|glass) (gems|jewels)',
  ),
  'choking-food': anyOf(
    'popcorn(?! (box|tub|bag|carton))|marshmallows?(?! (fluff|spread))|lollipops?(?! stick)',
    '(hard|boiled) sweets?|gobstoppers?|jelly beans?|(bubble|chewing) gum|mini eggs',
  ),
  'cut-lengthways': anyOf(
    'grapes?(?! (juice|squash|jelly))|cherry tomato(es)?|(?<!dried )strawberries',
    '(cocktail|pork|veggie|vegetarian) sausages?(?! roll)|chipolatas?|frankfurters?',
  ),
  balloon: anyOf('(?<!(hot.air|foil) )balloons?(?! (whisk|pump|garland strip|strip|tape|weight))'),
  flame: anyOf('light (the|a|each) (\\w+ )?(candles?|fire|campfire)|sparklers?|firelighters?'),
  heat: anyOf(
    'oven(?! (glove|mitt|chips))|hob|microwave|kettle|boiling water|frying pan|glue gun|hot glue',
  ),
  blade: anyOf('(?<!(palette|butter|table|blunt|plastic|wooden) )(knife|knives)|scalpel'),
  water: anyOf('(?<!(dry|empty) )(paddling|swimming) pool'),
};

export const FORBIDDEN = anyOf(
  '(button|coin)[ -](batter(y|ies)|cells?)|magnets?|magnetic|(water|gel) beads?',
  '(LED|battery|battery-\\w+|flameless|electric) (tea[ -]?lights?|candles?)',
);

export const NUTS = anyOf(
  'nuts?(?! and bolts?)|(pea|hazel|wal|ground)nuts?|chestnuts|almonds?|cashews?|pecans?',
  'pistachios?|macadamias?|marzipan|praline|frangipane|pesto|satay',
);

export const CALLED_SAFE = anyOf('safe|safer|safest');

export const BRANDS = anyOf(
  'lego|duplo|barbie|nerf|play-doh|plasticine|jenga|frisbees?|crayola|orbeez',
  'disney|pixar|moana|elsa|ariel|nemo|simba|peppa|paw patrol|bluey|gruffalo|my little pony',
  'batman|superman|spider-?man|wonder woman|avengers|kryptonite|star wars|jedi|lightsab(er|re)s?',
  'harry potter|hogwarts|quidditch|butterbeer|muggles?|jurassic (park|world)|jack sparrow',
  'pokemon|minecraft|fortnite|roblox|nintendo|mario|playstation|xbox|tetris|pac-?man',
  'oreos?|smarties|haribo|maltesers?|nutella|m&ms?|kit ?kats?|cadbury|krispies|cheerios',
  'wotsits|pringles|doritos|coca-cola|ribena|sellotape|blu[ -]?tack|velcro|sharpies?|post-its?',
  'polaroids?|spotify|youtube|tiktok|instagram|fifa|premier league|subbuteo',
);

const RULED_OUT_BEFORE = anyOf(
  'no|not|never|without|avoid|skip|unlike|leave (out|off)|free (from|of)',
  "instead of|rather than|in place of|size of|as (big|small) as|don't",
  'labels?|may contain|traces? of|allergic to',
);
const RULED_OUT_AFTER =
  /^(-(free|sized?|shaped|like)| (free|allerg|shape))|\b(leave (it|them) (out|off)|(skip|avoid) (it|them)|check (the|each|every) (label|packet))/i;
/** Where a refusal stops applying: "no jam, so use marshmallows". */
const FRESH_START =
  /[.!?;:]|\b(?:but|so|then|just|with)\b|(?:,|\band) (?:use|add|give|hand|top)\b/i;
const MAKE_BELIEVE =
  /\b(like|pretend|pretending to be|imaginary|invisible|paper|card|cardboard|felt|sock|wool|foam|human) (an? )?$/i;

function occurrences(pattern: RegExp, text: string) {
  return [...text.matchAll(new RegExp(pattern, 'gi'))].map(({ 0: word, index }) => ({
    word,
    before: text.slice(0, index),
    after: text.slice(index + word.length),
  }));
}

/** The first watched word that the text uses, passing over warnings such as "no popcorn". */
export function wordUsed(pattern: RegExp, text: string) {
  return occurrences(pattern, text).find(
    ({ before, after }) =>
      !RULED_OUT_BEFORE.test(before.split(FRESH_START).at(-1) ?? '') &&
      !RULED_OUT_AFTER.test(after.split(/[.!?]/)[0] ?? ''),
  )?.word;
}

/** Whether the text says that the thing is not real: "paper popcorn". */
export function isMakeBelieve(pattern: RegExp, text: string) {
  return occurrences(pattern, text).some(({ before }) => MAKE_BELIEVE.test(before));
}
