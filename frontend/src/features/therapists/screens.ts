// One lazy chunk for both routes. Code that two chunks share would join the first download.
export { DirectoryScreen } from './directory-screen';
export { TherapistScreen } from './therapist-screen';
