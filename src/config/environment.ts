export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  }
  return apiUrl;
}
