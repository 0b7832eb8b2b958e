export function NumberPlate({ plate }: { plate: string }) {
  return <span className="number-plate">{plate}</span>;
}
