interface TextPairProps {
  title: string;
  subtitle?: string | null;
}

/** Two lines, each truncated to the available width. */
export function TextPair({ title, subtitle }: TextPairProps) {
  return (
    <span className="text-pair">
      <span title={title}>{title}</span>
      {subtitle && <small title={subtitle}>{subtitle}</small>}
    </span>
  );
}
