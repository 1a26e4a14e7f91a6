export const SAMPLE_ARTICLES = [
  {
    key: 'three-steps',
    title: 'A routine in three steps',
    tags: 'normal,combination,dryness',
    ageDays: 2,
    tone: 'rose',
    packs: ['pump', 'jar', 'tube'],
    body: `A shelf of twelve bottles is a hobby. A routine can be three, and a short one is easier to keep.

## 1. Cleanse

Use lukewarm water and your fingertips. Rinse well, and pat your face dry instead of rubbing it.

## 2. Moisturize

Choose the texture that you enjoy, because that is the one you will use:

- **Gels** feel light and sink in quickly.
- **Lotions** sit in the middle.
- **Creams and balms** feel richer and stay longer.

## 3. Sunscreen, in the morning

It goes on last, before any makeup. The pack says how much to use and how often.

Live with these three for a few weeks before you add a fourth.`,
  },
  {
    key: 'ingredient-list',
    title: 'How to read an ingredient list',
    tags: 'redness,acne',
    ageDays: 9,
    tone: 'sage',
    packs: ['bottle', 'carton', 'dropper'],
    body: `The small print on the back says more than the large print on the front.

## Order matters

Ingredients are listed from most to least. Those at one percent or less may come in any order, so the end of a list is not a ranking.

## The names are standard

Most packs use the same international names, which makes two products easy to compare:

- **Aqua** is water.
- **Parfum** is fragrance.
- **Tocopherol** is vitamin E.
- Plants go by their Latin names: *Avena sativa* is oat.

## What a list leaves out

It gives no amounts, and it cannot tell you how a product feels. Recipes also change, so the pack in your hand is the one to trust.`,
  },
  {
    key: 'sunscreen-habit',
    title: 'Making sunscreen a habit',
    tags: 'sun-care,dark-spots,fine-lines',
    ageDays: 16,
    tone: 'honey',
    packs: ['tube', 'bottle', 'pump'],
    body: `Most people who skip sunscreen have not decided against it. They forgot, or they dislike how theirs feels.

## Put it where you will see it

Keep one tube beside your toothbrush and a small one in your bag. A hot car is a poor place for it.

## Find a finish that you like

- **Fluids** are thin and sit well under makeup.
- **Creams** feel more like a moisturizer.
- **Tinted** ones can hide a white cast.

## Read the directions

The pack says how much to apply, when to apply it again and when it expires. Ears, neck and the backs of the hands are the places that people miss.`,
  },
  {
    key: 'check-a-pack',
    title: 'Five things to check on a pack',
    tags: '',
    ageDays: 24,
    tone: 'lilac',
    packs: ['dropper', 'carton', 'jar'],
    body: `A verified result means that staff checked the listing for that barcode. A barcode can be copied, so look at the pack as well.

1. **The name and size** match the listing.
2. **The print** is sharp, straight and correctly spelled.
3. **The seal** is whole, where the product has one.
4. **The batch code** is the same on the carton and the container.
5. **The price** is believable.

## If something looks wrong

Brands do redesign their packs, so a difference is not proof. Ask the seller or the brand, and use **Report** on the product's page to tell our staff.

A product that is not found is not a fake. It only means that nobody has sent it in yet.`,
  },
  {
    key: 'winter-textures',
    title: 'Choosing textures for colder months',
    tags: 'dry,dryness,dullness',
    ageDays: 38,
    tone: 'mist',
    packs: ['jar', 'dropper', 'tube'],
    body: `The gel that felt right in July can feel like too little in January. You seldom need a new routine, only a richer last step.

## Layer from thin to thick

1. Toner or essence
2. Serum
3. Cream
4. Oil or balm, if you like one

## Change one thing at a time

Swap a single product and keep the rest as they are. Then you know which change you liked.

## Mind the open-jar symbol

A small jar marked *6M* or *12M* gives the months that a product keeps once opened. Last winter's cream may be past it.`,
  },
  {
    key: 'light-layers',
    title: 'Light layers for skin that shines',
    tags: 'oily,combination,pores,acne',
    ageDays: 52,
    tone: 'apricot',
    packs: ['bottle', 'pump', 'dropper'],
    body: `If your face shines by midday, heavy products can feel like one coat too many.

## Words to look for

- **Gel**, **fluid** and **water cream** usually mean a lighter feel.
- **Matte** describes the finish.
- **Oil-free** describes the recipe, and says little about the feel.

## Use less, and wait

Start with a pea-sized amount of moisturizer, and give each layer a minute before the next.

## Treat areas differently

Nothing says that your forehead and cheeks need the same product. Many people use a gel down the middle and a cream at the sides.`,
  },
];

export const SAMPLE_ARTICLE_NOTE =
  '*This is a sample article and not medical advice. For a skin condition, see a qualified professional.*';

export const SAMPLE_VIDEO = {
  file: 'three-steps.mp4',
  coverFile: 'video-cover.webp',
  title: 'A morning routine in three steps (sample)',
  description:
    'A short sample video with no sound. First cleanse with lukewarm water, then moisturize while skin is damp, and finish with sunscreen.',
  tags: 'normal,dry,oily,combination,sun-care',
  ageDays: 6,
  secondsPerSlide: 4,
  slides: [
    { step: 'STEP ONE', heading: 'Cleanse', caption: 'with lukewarm water', barcode: '9520000000011' },
    { step: 'STEP TWO', heading: 'Moisturize', caption: 'while skin is damp', barcode: '9520000000042' },
    { step: 'STEP THREE', heading: 'Sunscreen', caption: 'last, every morning', barcode: '9520000000059' },
  ],
};
