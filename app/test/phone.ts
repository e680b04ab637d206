/** What the mocked native modules report. */
export const phone = {
  keychain: new Map<string, string>(),
  zone: 'Asia/Kolkata',
  languages: ['en'],
  reset() {
    this.keychain.clear();
    this.zone = 'Asia/Kolkata';
    this.languages = ['en'];
  },
};
