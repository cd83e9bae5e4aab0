import { Tag } from '../../design-system';

export default function DiscTags({ disc }) {
  if (disc.isCustom) return <Tag label="Custom" />;
  return disc.discontinued ? <Tag label="discontinued" tone="warning" /> : null;
}
