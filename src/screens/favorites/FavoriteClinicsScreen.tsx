export function FavoriteClinicsScreen() {
  return null;
}
