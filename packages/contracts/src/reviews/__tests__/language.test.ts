import { isSameLanguage } from '../language';

it('counts a regional variant as its language', () => {
  expect(isSameLanguage('pt-BR', 'pt')).toBe(true);
});

it('tells languages apart', () => {
  expect(isSameLanguage('pt-BR', 'es')).toBe(false);
});
