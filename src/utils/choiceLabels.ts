/** The API also accepts a choice in free text, which is its own label. */
export function getChoiceLabel(
  labels: Record<string, string>,
  choice: string,
): string {
  return new Map(Object.entries(labels)).get(choice) ?? choice;
}
