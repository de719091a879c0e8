import { createOrganizedLibrary } from '../../../../../test/support/organizer-library';

const ORDINARY_TITLES = `1984|Fahrenheit 451|Catch-22|Slaughterhouse-Five|2001 A Space Odyssey
1Q84|2666|11-22-63|20,000 Leagues Under the Sea|Around the World in 80 Days
The 39 Steps|Station Eleven|Ready Player One|The Crying of Lot 49|Child 44
Metro 2033|Apollo 13|Room 101|84, Charing Cross Road|4.50 from Paddington
The No. 1 Ladies' Detective Agency|The #1 Rule of Investing|Your #1 Fan|Symphony No. 9|The Secret of Chanel No. 5
The 7 Habits of Highly Effective People|The 48 Laws of Power|12 Rules for Life|The 4-Hour Workweek|Zero to One
21 Lessons for the 21st Century|The 5 AM Club|13 Reasons Why|The 100|1491 - New Revelations of the Americas
Paris 1919 - Six Months That Changed the World|August 1914|The War of 1812|Europe 1815-1914|World War II
Henry V|Richard III|Henry IV Part 1|The Godfather Part II|Malcolm X
The Book Thief|The Book of Three|The Jungle Book|The Book I Never Wrote|The Last Book One Should Read
Turn Up the Volume|Band of Brothers|Chapter and Verse|A Guide to Chapter 11|Chapter 7 Bankruptcy Basics
Clean Code 2nd Edition|Calculus, 8th Edition|Organic Chemistry (4th ed.)|Physics 10e|Gray's Anatomy Edition 42
C# 10 in a Nutshell|C#8 Pocket Reference|C++17 in Detail|Python 3.11 Tutorial|Learning HTML5
Windows 11 For Dummies|Web 2.0|Life 3.0|Excel 2019 Bible|Ubuntu 22.04 Server Guide
Economics 101|ISO 9001-2015|RFC 2616|IEEE 802.11 Handbook|Form 1040
Canon EOS 5D Mark IV Manual|Boeing 747-400 Operations|Jaguar V12 Engine Manual|Commodore C64 User Guide|ThinkPad T14 Service Manual
Vitamin B12|COVID-19 Guidance|Area 51|Route 66|James Bond 007
Annual Report 2023|Tax Return 2021-22|Budget Q3 2024|Minutes 2024-03-05|2024-03-05 Minutes
Bank Statement 03-2024|Payslip 01.02.2023|Notes 2023 04 09|Agenda March 03|Newsletter 05 May 2020
Timetable 09 2024|Invoice 0042|Order #4471|Flight BA 0117 Booking|Proposal Version 02`.split(
  /[|\n]/,
);

test.each([
  ['file names', (title, index) => [`${title}.${['epub', 'pdf', 'txt'][index % 3]}`]],
  ['embedded titles', (title) => ['download.epub', { title }]],
])('100 ordinary %s with numbers, dates and editions get no series', async (_label, createFile) => {
  const library = await createOrganizedLibrary();
  for (const [index, title] of ORDINARY_TITLES.entries())
    await library.importFile(...createFile(title, index));
  const rows = await library.listRows();
  expect(rows).toHaveLength(100);
  expect(
    rows.filter((row) => row.series !== null).map((row) => `${row.title}: ${row.series}`),
  ).toEqual([]);
  expect(rows.filter((row) => row.title === 'download')).toHaveLength(0);
});
