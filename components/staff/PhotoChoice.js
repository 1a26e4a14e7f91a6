import { useController } from 'react-hook-form';
import Checkbox from '../Checkbox';
import PhotoGrid from '../requests/PhotoGrid';

/** Zoomable photos, each with a box that puts it in the form's `imageUrls`. */
export default function PhotoChoice({ control, urls, isPrivate, label, describe }) {
  const { field } = useController({ control, name: 'imageUrls' });
  const toggle = (url, isChosen) =>
    field.onChange(urls.filter((other) => (other === url ? isChosen : field.value.includes(other))));

  return (
    <PhotoGrid
      urls={urls}
      columns={2}
      isPrivate={isPrivate}
      renderBelow={(url, number) => (
        <Checkbox
          label={label}
          aria-label={describe(number)}
          checked={field.value.includes(url)}
          onChange={(isChosen) => toggle(url, isChosen)}
        />
      )}
    />
  );
}
