import { View } from 'react-native';
import Tag from '../kit/Tag';

/** A wrapping row of tags. Each is a label, or the props of a `Tag`. */
export default function TagList({ tags }) {
  if (tags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {tags.map((tag, index) => (
        <Tag key={index} {...(typeof tag === 'string' ? { label: tag } : tag)} />
      ))}
    </View>
  );
}
