export function SuggestedExercise() {
  return null;
}
