import {valibotResolver} from '@hookform/resolvers/valibot';
import fc from 'fast-check';
import {dayOfIso} from '../calendar';
import {
  distanceGoalFields,
  distanceGoalForm,
  maxHeartRateForm,
  raceGoalFields,
  raceGoalForm,
} from './forms';

/** The saved values, or the error of each faulty field, as the screens receive them. */
async function submit(schema, fields) {
  const {values, errors} = await valibotResolver(schema)(fields, undefined, {
    fields: {},
  });
  const faults = Object.entries(errors).map(([name, {message}]) => [
    name,
    message,
  ]);
  return faults.length > 0 ? {errors: Object.fromEntries(faults)} : {values};
}

const TODAY = dayOfIso('2027-01-06');
const YEAR = {targetKm: '1000', startDate: '2027-01-01', endDate: '2027-12-31'};
const RACE = {
  name: ' City run ',
  date: '2027-01-06',
  distanceKm: '10',
  hours: '',
  minutes: '50',
  seconds: '',
};
const submitRace = (change, edited?) =>
  submit(raceGoalForm('en', TODAY, edited), {...RACE, ...change});

describe('a distance goal', () => {
  test('is read in the language of the app', async () => {
    expect(
      await submit(distanceGoalForm('de'), {...YEAR, targetKm: ' 1.000 '}),
    ).toEqual({
      values: {...YEAR, targetKm: 1000},
    });
  });

  test.each([
    [{targetKm: ' '}, {targetKm: 'required'}],
    [{targetKm: undefined}, {targetKm: 'required'}],
    [{targetKm: '1e3'}, {targetKm: 'notANumber'}],
    [{targetKm: '0'}, {targetKm: 'distanceTooShort'}],
    [{targetKm: '-5'}, {targetKm: 'distanceTooShort'}],
    [{targetKm: '1000.01'}, {targetKm: 'distanceTooLong'}],
    [{targetKm: '9'.repeat(10_000)}, {targetKm: 'distanceTooLong'}],
    [
      {startDate: '2027-02-30', endDate: ''},
      {startDate: 'notADate', endDate: 'required'},
    ],
    [
      {targetKm: 'x', endDate: '2027-01-01'},
      {targetKm: 'notANumber', endDate: 'endNotAfterStart'},
    ],
  ])('refuses case %#', async (change, errors) => {
    expect(await submit(distanceGoalForm('en'), {...YEAR, ...change})).toEqual({
      errors,
    });
  });
});

describe('a race goal', () => {
  test('can be today, with blank time fields as 0', async () => {
    expect(await submitRace({})).toEqual({
      values: {
        name: 'City run',
        date: '2027-01-06',
        distanceKm: 10,
        targetTimeSec: 3000,
      },
    });
  });

  test.each([
    [{minutes: '1'}, {targetTimeSec: 60}],
    [{minutes: ' 90 ', seconds: '05'}, {targetTimeSec: 5405}],
    [{hours: '72', minutes: ''}, {targetTimeSec: 259_200}],
    [{name: '🏃'.repeat(60)}, {name: '🏃'.repeat(60)}],
    [{name: '<b>{{x}}</b> & co'}, {name: '<b>{{x}}</b> & co'}],
  ])('takes %j', async (change, values) => {
    expect(await submitRace(change)).toMatchObject({values});
  });

  test.each([
    [{date: '2027-01-05'}, {date: 'dateInPast'}],
    [{name: '🏃'.repeat(61)}, {name: 'nameTooLong'}],
    [{name: 'x'.repeat(10_000)}, {name: 'nameTooLong'}],
    [{minutes: '', seconds: '59'}, {minutes: 'timeTooShort'}],
    [{hours: '72', minutes: '', seconds: '1'}, {hours: 'timeTooLong'}],
    [
      {hours: '1', minutes: '60', seconds: '75'},
      {minutes: 'over59', seconds: 'over59'},
    ],
    [
      {hours: '1.5', minutes: '-1'},
      {hours: 'notAWholeNumber', minutes: 'notAWholeNumber'},
    ],
    [
      {name: ' ', date: '2020-01-01', distanceKm: '', minutes: ''},
      {
        name: 'required',
        date: 'dateInPast',
        distanceKm: 'required',
        minutes: 'timeTooShort',
      },
    ],
  ])('refuses case %#', async (change, errors) => {
    expect(await submitRace(change)).toEqual({errors});
  });

  test('can be edited when past, while its date stays', async () => {
    const past = {date: '2026-09-27'};
    expect(await submitRace(past, past)).toMatchObject({values: past});
    expect(await submitRace({date: '2026-09-28'}, past)).toEqual({
      errors: {date: 'dateInPast'},
    });
  });
});

test.each([
  [' ', {values: {maxHrOverride: null}}],
  ['120', {values: {maxHrOverride: 120}}],
  [' 230 ', {values: {maxHrOverride: 230}}],
  ['0', {errors: {maxHr: 'maxHrOutOfRange'}}],
  ['119', {errors: {maxHr: 'maxHrOutOfRange'}}],
  ['231', {errors: {maxHr: 'maxHrOutOfRange'}}],
  ['180.5', {errors: {maxHr: 'notAWholeNumber'}}],
])('a maximum heart rate of %p', async (maxHr, result) => {
  expect(await submit(maxHeartRateForm, {maxHr})).toEqual(result);
});

test('opening a goal and saving it changes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('en', 'de'),
      fc.oneof(
        fc.integer({min: 1, max: 1e9}),
        fc.integer({min: 1, max: 1e6}).map(m => m * 1000),
      ),
      fc.integer({min: 60, max: 259_200}),
      async (language, mm, targetTimeSec) => {
        const year = {...YEAR, targetKm: mm / 1e6};
        const race = {
          name: 'Race',
          date: '2020-01-01',
          distanceKm: mm / 1e6,
          targetTimeSec,
        };
        expect(
          await submit(
            distanceGoalForm(language),
            distanceGoalFields(year, language),
          ),
        ).toEqual({values: year});
        expect(
          await submit(
            raceGoalForm(language, TODAY, race),
            raceGoalFields(race, language),
          ),
        ).toEqual({values: race});
      },
    ),
    {seed: 13},
  ));
