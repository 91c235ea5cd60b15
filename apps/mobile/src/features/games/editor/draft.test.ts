import { draftForNextTime } from "./draft";

const local = (text) => new Date(text).toISOString();
const game = {
  startAt: local("2030-03-24T10:00"),
  meetAt: local("2030-03-24T09:30"),
  answerBy: local("2030-03-22T20:00"),
  places: 24,
};

test.each([
  ["a month before it", "2030-02-24T12:00", "2030-03-31", local("2030-03-29T20:00")],
  ["on its evening", "2030-03-24T20:00", "2030-03-31", local("2030-03-29T20:00")],
  ["after the new deadline", "2030-03-30T12:00", "2030-03-31", null],
  ["weeks later", "2030-04-15T12:00", "2030-04-21", local("2030-04-19T20:00")],
])("a game that is planned again %s keeps its weekday and hours", (_, now, day, answerBy) => {
  expect(draftForNextTime(game, Date.parse(now))).toMatchObject({
    startAt: local(`${day}T10:00`),
    meetAt: local(`${day}T09:30`),
    answerBy,
    places: 24,
  });
});
