import { claimHandleInput, signUpInput } from '../credentials';

const handleFrom = (handle) => claimHandleInput.validateSync({ handle }).handle;

it('ignores case, spaces and a leading @ in a handle', () => {
  expect(handleFrom(' @Vinyl_Fan ')).toBe('vinyl_fan');
});

it.each(['', 'ab', 'x'.repeat(21)])('refuses the length of the handle "%s"', (handle) => {
  expect(() => handleFrom(handle)).toThrow('3–20 characters');
});

it.each(['vinyl fan', 'björk', 'a/b'])('refuses the characters of the handle "%s"', (handle) => {
  expect(() => handleFrom(handle)).toThrow('Only letters');
});

it('refuses a handle that Firestore reserves as an id', () => {
  expect(() => handleFrom('__name__')).toThrow('start and end with __');
});

it('tidies an address but leaves a password as typed', () => {
  const typed = { email: ' Me@Example.COM ', password: ' Spaces Count ', handle: 'abc' };
  expect(signUpInput.validateSync(typed)).toMatchObject({
    email: 'me@example.com',
    password: ' Spaces Count ',
  });
});
