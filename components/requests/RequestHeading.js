import ItemLine from '../ItemLine';
import Text from '../Text';
import RequestPhoto from './RequestPhoto';

const THUMBNAIL = 52;

/** The top line of a request's card: its first photo, name, brand and `caption`. */
export default function RequestHeading({ photo, name, brand, caption, opens }) {
  return (
    <ItemLine leading={<RequestPhoto photo={photo} size={THUMBNAIL} />} title={name} opens={opens}>
      <Text variant="caption" numberOfLines={1}>
        {brand}
      </Text>
      <Text variant="caption">{caption}</Text>
    </ItemLine>
  );
}
