import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { scratchFolder } from '../../testing/scratch-folder';
import { fileOf } from '../csv/table-file';
import { describeReport, emptyReport } from '../import-report';
import { csvAt } from './csv-file';
import { postcodeOfNumber } from './postcode';
import { readNaptan } from './read-naptan';
import { readPostcodes } from './read-postcodes';

const covers = (lat: number) => lat > 54;

async function postcodesIn(file) {
  const report = emptyReport();
  const { numbers, lat, lon } = await readPostcodes(typeof file === 'string' ? fileOf('p.csv', file) : file, {
    report,
    covers,
  });
  const rows = Array.from(
    numbers,
    (number, i) => `${postcodeOfNumber(number)} ${lat[i].toFixed(4)} ${lon[i].toFixed(4)}`,
  );
  return { rows, report: describeReport(report) };
}

const DIRECTORY = `pcd,pcd2,pcds,dointr,doterm,oslaua,lat,long
"KY169AA","KY16 9AA","KY16 9AA","198001","","S12000047",56.340000,-2.790000
"EH1 1BB","EH1  1BB","EH1 1BB","198001","","S12000036",55.950000,-3.190000
"EH1 1AA","EH1  1AA","EH1 1AA","198001","200512","S12000036",55.950000,-3.190000
"JE1 1AA","JE1  1AA","JE1 1AA","198001","","L99999999",99.999999,0.000000
"W1A 1AA","W1A  1AA","W1A 1AA","198001","","E09000033",51.518561,-0.143799`;
const BOTH = ['EH1 1BB 55.9500 -3.1900', 'KY16 9AA 56.3400 -2.7900'];

describe('reading postcodes', () => {
  it("reads the ONS's directory, and reports what it leaves out", async () => {
    expect(await postcodesIn(DIRECTORY)).toEqual({
      rows: BOTH,
      report: [
        'Read 2 postcodes in p.csv',
        'Skipped 1 postcodes no longer in use in p.csv',
        'Skipped 1 postcodes with no usable position in p.csv (JE1 1AA)',
        'Skipped 1 postcodes beyond the coverage in p.csv',
      ],
    });
  });

  it('reads the directory out of its zip', async () => {
    const zip = zipSync({ 'Documents/names.csv': strToU8('a,b\n1,2'), 'Data/ONSPD_UK.csv': strToU8(DIRECTORY) });
    expect((await postcodesIn(csvAt(join(scratchFolder({ download: zip }), 'download')))).rows).toEqual(BOTH);
  });

  it('reads a list as a spreadsheet saves it', async () => {
    const text =
      '\uFEFFLongitude,Post Code,LATITUDE\r\n-2.79, ky169aa ,56.34\r\n\r\n-3.19,EH1\u00A01BB,55.95\r\n-3.19,EH1 1BB,55.95\r\n';
    expect((await postcodesIn(csvAt(join(scratchFolder({ 'p.csv': text }), 'p.csv')))).rows).toEqual(BOTH);
  });

  it('loses only the row with a latitude of n/a', async () => {
    const { rows, report } = await postcodesIn(`${DIRECTORY}\nTD1 1AA,,TD1 1AA,,,,n/a,-2.8`);
    expect(rows).toEqual(BOTH);
    expect(report).toContain('Skipped 1 rows with a fault in p.csv (line 7: lat "n/a" is not a number such as 12.5)');
  });

  it.each([
    ['postcode,x,y\nEH1 1BB,325000,673000', 'p.csv, line 1: there is no latitude column'],
    ['postcode,lat,lon\nEH1 1BB,55.95,3.19\nKY16 9AA,56.34,2.79', 'line 2: longitude 3.19 has lost its minus sign'],
    [
      'postcode,lat,lon\nEH1 1BB,-3.19,55.95',
      'p.csv, line 2: latitude -3.19 and longitude 55.95 are the wrong way round',
    ],
    ['postcode,lat,lon\nEH1 1BB,north,-3.19', 'p.csv, line 2'],
    ['postcode,lat,lon\nEH1 1BB,673000,325000', 'no row has a postcode with a latitude and longitude'],
    ['', 'no row has a postcode'],
  ])('refuses %j', async (text, message) => {
    await expect(postcodesIn(text)).rejects.toThrow(message);
  });
});

describe('reading NaPTAN', () => {
  it('places a stop by its grid reference where it has no usable latitude', async () => {
    // The Ordnance Survey's worked example, Caister water tower, is at 52.65798 N, 1.71605 E.
    const text = `CommonName,GridType,Easting,Northing,Longitude,Latitude
      Blank,UKOS,651410,313177,,
      Unreadable,,651410,313177,n/a,n/a
      Lost,,0,0,n/a,n/a
      Irish,ITM,651410,813177,,`;
    const places = await readNaptan(fileOf('Stops.csv', text), { report: emptyReport(), covers: () => true });
    expect(places.map(({ name, lat, lon }) => `${name} ${lat.toFixed(4)} ${lon.toFixed(4)}`)).toEqual([
      'Blank 52.6580 1.7161',
      'Unreadable 52.6580 1.7161',
    ]);
  });

  it('gives stops in use, with their streets and localities', async () => {
    const text = `ATCOCode,CommonName,Street,LocalityName,ParentLocalityName,Longitude,Latitude,StopType,Status
      6901,Kirk,Main Street,Yarrow,,-3.02,55.54,BCT,active
      6902,Old Stop,Main Street,Yarrow,,-3.03,55.54,BCT,inactive
      6903,Taxi Rank,,Yarrow,,-3.03,55.54,TXR,active
      6904,Nowhere,,Yarrow,,,,BCT,active
      6201,Shore,N/A,Leith,Edinburgh,-3.17,55.97,BCT,active`;
    const places = await readNaptan(fileOf('Stops.csv', text), { report: emptyReport(), covers });
    expect(places.map(({ kind, name, locality }) => `${kind} ${name} in ${locality}`)).toEqual([
      'town Yarrow in undefined',
      'suburb Leith in Edinburgh',
      'stop Kirk in Yarrow',
      'stop Shore in Leith',
      'street Main Street in Yarrow',
    ]);
  });
});
