export const more = {
  Exercises: 'The library, and your own exercises and videos',
  Communities: 'Read, post and review reports',
  Settings: 'Your profile, password and appearance',
};
