import { useWindowDimensions } from 'react-native';
import { t } from '../../i18n';
import Rail from '../Rail';
import Section from '../Section';
import ProductCard from './ProductCard';

const CARD_WIDTH = 156;
const MOST_GROWTH = 1.6;

/** A titled row of products, left out when there are none. `href` opens the rest. */
export default function ProductRail({ title, icon, products, href }) {
  const width = CARD_WIDTH * Math.min(useWindowDimensions().fontScale, MOST_GROWTH);
  if (products.length === 0) return null;
  const seeAll = href && { title: t('common.seeAll'), label: t('common.seeAllOf', { title }), href };

  return (
    <Section title={title} icon={icon} action={seeAll}>
      <Rail>
        {products.map((product) => (
          <ProductCard key={product.id} product={product} style={{ width }} />
        ))}
      </Rail>
    </Section>
  );
}
