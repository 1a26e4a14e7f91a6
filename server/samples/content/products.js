const BASES = {
  balm: 'Caprylic/Capric Triglyceride, Butyrospermum Parkii Butter, Cera Alba, Tocopherol',
  capsule: 'Microcrystalline Cellulose, Hypromellose, Rice Flour',
  clay: 'Kaolin, Bentonite, Glycerin, Xanthan Gum, Benzyl Alcohol',
  cream: 'Aqua, Glycerin, Cetearyl Alcohol, Glyceryl Stearate, Tocopherol, Phenoxyethanol',
  gel: 'Aqua, Coco-Glucoside, Glycerin, Cocamidopropyl Betaine, Citric Acid, Sodium Benzoate',
  oil: 'Squalane, Simmondsia Chinensis Seed Oil, Tocopherol',
  patch: 'Polyisobutene, Pectin, Polyurethane Film',
  powder: 'Inulin, Citric Acid, Natural Flavouring',
  serum: 'Aqua, Propanediol, Glycerin, Pentylene Glycol, Xanthan Gum, Ethylhexylglycerin',
  sun: 'Aqua, Coco-Caprylate, Glycerin, Polyhydroxystearic Acid, Tocopherol, Phenoxyethanol',
  water: 'Aqua, Butylene Glycol, Glycerin, 1,2-Hexanediol, Citric Acid',
};

// One product a line reads as the table that it is. The first two barcodes are printed in the README.
// prettier-ignore
const TABLE = [
  // barcode, range, type, brand, category, pack, tone, size, days since listed, tags, base, further ingredients
  ['9520000000011', 'Dewy Morning', 'Gel Cleanser', 'Petalune', 'Cleansers', 'pump', 'rose', '150 ml', 2, 'normal,combination,dullness', 'gel', 'Rosa Damascena Flower Water, Panthenol'],
  ['9520000000028', 'Velvet Dusk', 'Night Cream', 'Oat & Ember', 'Moisturizers', 'jar', 'lilac', '50 ml', 5, 'dry,dryness,fine-lines', 'cream', 'Ceramide NP, Avena Sativa Kernel Oil'],
  ['9520000000035', 'First Light', 'Vitamin C Serum', 'Halcyne Lab', 'Serums', 'dropper', 'apricot', '30 ml', 1, 'dullness,dark-spots,normal', 'serum', 'Ascorbyl Glucoside, Ferulic Acid'],
  ['9520000000042', 'Harbor Cloud', 'Daily Moisturizer', 'Tidewren', 'Moisturizers', 'jar', 'mist', '50 ml', 3, 'normal,dry,dryness', 'cream', 'Sodium Hyaluronate, Squalane'],
  ['9520000000059', 'Open Sky', 'Mineral SPF 50', 'Sunfallow', 'Sunscreens', 'tube', 'honey', '50 ml', 4, 'sun-care,normal,redness', 'sun', 'Zinc Oxide, Bisabolol'],
  ['9520000000066', 'Still Pond', 'Balancing Toner', 'Mossmere', 'Toners', 'bottle', 'sage', '200 ml', 6, 'oily,combination,pores', 'water', 'Niacinamide, Camellia Sinensis Leaf Extract'],
  ['9520000000073', 'Pink Quarry', 'Clay Mask', 'Petalune', 'Masks', 'jar', 'clay', '75 ml', 8, 'oily,pores,acne', 'clay', 'Illite, Rosa Canina Fruit Oil'],
  ['9520000000080', 'Deep Well', 'Hyaluronic Serum', 'Tidewren', 'Serums', 'dropper', 'mist', '30 ml', 10, 'dry,dryness,fine-lines', 'serum', 'Sodium Hyaluronate, Trehalose'],
  ['9520000000097', 'Daily Bloom', 'Biotin Capsules', 'Kindroot', 'Supplements', 'tub', 'rose', '60 capsules', 12, '', 'capsule', 'D-Biotin'],
  ['9520000000103', 'Warm Porridge', 'Cream Cleanser', 'Oat & Ember', 'Cleansers', 'tube', 'oat', '120 ml', 14, 'dry,dryness,redness', 'cream', 'Avena Sativa Kernel Flour, Coco-Glucoside'],
  ['9520000000110', 'Soft Focus', 'Eye Cream', 'Halcyne Lab', 'Eye and lip care', 'tube', 'lilac', '15 ml', 17, 'fine-lines,dullness', 'cream', 'Caffeine, Palmitoyl Tripeptide-1'],
  ['9520000000127', 'Rain Garden', 'Sheet Masks', 'Mossmere', 'Masks', 'carton', 'sage', '5 sheets', 20, 'dryness,redness,normal', 'water', 'Centella Asiatica Extract, Betaine'],
  ['9520000000134', 'Smooth Stone', 'Lactic Acid Peel', 'Halcyne Lab', 'Peels and exfoliants', 'dropper', 'clay', '30 ml', 23, 'dullness,dark-spots,dry', 'serum', 'Lactic Acid, Sodium Lactate'],
  ['9520000000141', 'Rose Hour', 'Hydrating Toner', 'Petalune', 'Toners', 'bottle', 'rose', '150 ml', 26, 'dry,normal,dryness', 'water', 'Rosa Damascena Flower Water, Sodium PCA'],
  ['9520000000158', 'Shade Walk', 'Fluid SPF 30', 'Sunfallow', 'Sunscreens', 'pump', 'apricot', '75 ml', 28, 'sun-care,oily,combination', 'sun', 'Titanium Dioxide, Silica'],
  ['9520000000165', 'Clear Brook', 'Foaming Wash', 'Mossmere', 'Cleansers', 'pump', 'sage', '200 ml', 32, 'oily,acne,pores', 'gel', 'Salicylic Acid, Zinc PCA'],
  ['9520000000172', 'Even Keel', 'Niacinamide Serum', 'Tidewren', 'Serums', 'dropper', 'sage', '30 ml', 34, 'oily,combination,pores,acne', 'serum', 'Niacinamide, Zinc PCA'],
  ['9520000000189', 'Wool Blanket', 'Barrier Cream', 'Oat & Ember', 'Moisturizers', 'tube', 'clay', '75 ml', 36, 'dry,dryness,redness', 'cream', 'Ceramide NP, Cholesterol'],
  ['9520000000196', 'Petal Kiss', 'Lip Balm', 'Petalune', 'Eye and lip care', 'jar', 'rose', '15 ml', 38, 'dryness', 'balm', 'Rosa Canina Fruit Oil'],
  ['9520000000202', 'Low Tide', 'Omega-3 Softgels', 'Kindroot', 'Supplements', 'tub', 'mist', '90 softgels', 40, '', 'capsule', 'Algal Oil, Mixed Tocopherols'],
  ['9520000000219', 'Golden Field', 'Cleansing Balm', 'Oat & Ember', 'Cleansers', 'jar', 'honey', '100 ml', 43, 'dry,normal', 'balm', 'Polyglyceryl-4 Oleate, Avena Sativa Kernel Oil'],
  ['9520000000226', 'Night Shift', 'Retinol Serum', 'Halcyne Lab', 'Serums', 'dropper', 'lilac', '30 ml', 45, 'fine-lines,dark-spots', 'serum', 'Retinol, Lecithin'],
  ['9520000000233', 'Sea Glass', 'Water Gel', 'Tidewren', 'Moisturizers', 'pump', 'mist', '50 ml', 48, 'oily,combination', 'serum', 'Laminaria Digitata Extract, Dimethicone'],
  ['9520000000240', 'Fine Grain', 'Rice Polish', 'Oat & Ember', 'Peels and exfoliants', 'tube', 'apricot', '75 ml', 50, 'dullness,normal,pores', 'gel', 'Oryza Sativa Powder, Papain'],
  ['9520000000257', 'High Noon', 'Body SPF 50', 'Sunfallow', 'Sunscreens', 'bottle', 'honey', '200 ml', 53, 'sun-care', 'sun', 'Zinc Oxide, Aloe Barbadensis Leaf Juice'],
  ['9520000000264', 'Quiet Fern', 'Cica Cream', 'Mossmere', 'Moisturizers', 'tube', 'sage', '50 ml', 55, 'redness,dry,combination', 'cream', 'Centella Asiatica Extract, Madecassoside'],
  ['9520000000271', 'Rice Milk', 'Essence Toner', 'Oat & Ember', 'Toners', 'bottle', 'oat', '150 ml', 58, 'dullness,dry', 'water', 'Oryza Sativa Bran Water, Allantoin'],
  ['9520000000288', 'Long Sleep', 'Overnight Mask', 'Petalune', 'Masks', 'jar', 'lilac', '60 ml', 60, 'dryness,dullness,fine-lines', 'cream', 'Squalane, Beta-Glucan'],
  ['9520000000295', 'Citrus Grove', 'Vitamin C Tablets', 'Kindroot', 'Supplements', 'carton', 'apricot', '30 tablets', 63, '', 'capsule', 'Ascorbic Acid, Acerola Powder'],
  ['9520000000301', 'Fresh Page', 'BHA Liquid', 'Halcyne Lab', 'Peels and exfoliants', 'bottle', 'mist', '100 ml', 65, 'oily,acne,pores', 'water', 'Salicylic Acid, Sodium Hydroxide'],
  ['9520000000318', 'Wild Hip', 'Face Oil', 'Petalune', 'Serums', 'dropper', 'rose', '30 ml', 68, 'dry,fine-lines,dullness', 'oil', 'Rosa Canina Fruit Oil'],
  ['9520000000325', 'Cool Harbor', 'Eye Patches', 'Tidewren', 'Eye and lip care', 'carton', 'mist', '6 pairs', 70, 'fine-lines,dryness', 'water', 'Chondrus Crispus Powder, Caffeine'],
  ['9520000000332', 'Soft Rain', 'Micellar Water', 'Tidewren', 'Cleansers', 'bottle', 'lilac', '250 ml', 73, 'normal,redness,combination', 'water', 'Poloxamer 184, Cucumis Sativus Fruit Extract'],
  ['9520000000349', 'Apricot Veil', 'Tinted SPF 40', 'Sunfallow', 'Sunscreens', 'tube', 'rose', '40 ml', 75, 'sun-care,dark-spots,dullness', 'sun', 'Zinc Oxide, Iron Oxides'],
  ['9520000000356', 'Good Ground', 'Zinc Capsules', 'Kindroot', 'Supplements', 'tub', 'sage', '60 capsules', 78, '', 'capsule', 'Zinc Citrate'],
  ['9520000000363', 'Tiny Rounds', 'Spot Patches', 'Halcyne Lab', 'Masks', 'carton', 'honey', '24 patches', 80, 'acne,oily', 'patch', 'Cellulose Gum'],
  ['9520000000370', 'Meadow Dew', 'Face Mist', 'Mossmere', 'Toners', 'pump', 'oat', '100 ml', 83, 'redness,normal', 'water', 'Chamomilla Recutita Flower Water'],
  ['9520000000387', 'Honey Comb', 'Rich Cream', 'Oat & Ember', 'Moisturizers', 'jar', 'apricot', '50 ml', 85, 'dry,dryness,fine-lines', 'cream', 'Mel, Butyrospermum Parkii Butter'],
  ['9520000000394', 'Moss Bank', 'Enzyme Powder', 'Mossmere', 'Peels and exfoliants', 'carton', 'clay', '20 sachets', 87, 'combination,pores,dullness', 'clay', 'Bromelain, Maltodextrin'],
  ['9520000000400', 'Inner Glow', 'Collagen Powder', 'Kindroot', 'Supplements', 'tub', 'oat', '200 g', 89, '', 'powder', 'Hydrolysed Marine Collagen'],
];

const UNVERIFIED = ['9520000000028', '9520000000370', '9520000000394', '9520000000400'];
const WITH_GALLERY = ['9520000000011', '9520000000035', '9520000000042'];

/** Invented products under GS1's demonstration prefix 952, which no real pack carries. */
export const SAMPLE_PRODUCTS = TABLE.map(
  ([barcode, range, type, brand, category, pack, tone, size, ageDays, tags, base, extras]) => ({
    barcode,
    range,
    type,
    brand,
    category,
    pack,
    tone,
    size,
    ageDays,
    tags,
    ingredients: `${BASES[base]}, ${extras}`,
    verified: !UNVERIFIED.includes(barcode),
    pictures: (WITH_GALLERY.includes(barcode) ? ['front', 'boxed', 'close'] : ['front']).map((view) => ({
      view,
      file: `${barcode}-${view}.webp`,
    })),
  }),
);
