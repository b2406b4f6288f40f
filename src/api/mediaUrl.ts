/**
 * Points a media URL at the address through which this phone reaches the API.
 * The access token therefore goes to no other host, and an emulator needs no `localhost`.
 */
export function resolveMediaUrl(apiUrl: string, mediaUrl: string): string {
  return apiUrl + mediaUrl.slice(mediaUrl.lastIndexOf('/media/'));
}
