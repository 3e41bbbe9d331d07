export function NextMeal() {
  return null;
}
