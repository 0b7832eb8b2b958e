interface ChartLegendProps {
  entries: { name: string; label: string; value: number }[];
  formatValue(value: number): string;
}

export function ChartLegend({ entries, formatValue }: ChartLegendProps) {
  return (
    <ul className="chart-legend">
      {entries.map(({ name, label, value }) => (
        <li key={label} className="row">
          <span data-series={name} />
          <span className="muted grow">{label}</span>
          {formatValue(value)}
        </li>
      ))}
    </ul>
  );
}
