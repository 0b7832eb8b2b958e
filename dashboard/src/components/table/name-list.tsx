import type { NamedReference } from '@/lib/api/generated';
import { TextPair } from '~/components/ui/text-pair';

interface NameListProps {
  references: NamedReference[];
  emptyText: string;
}

export function NameList({ references, emptyText }: NameListProps) {
  const [firstName, ...otherNames] = references.map(({ name }) => name);
  if (!firstName) return <span className="muted">{emptyText}</span>;
  return <TextPair title={firstName} subtitle={otherNames.join(', ')} />;
}
