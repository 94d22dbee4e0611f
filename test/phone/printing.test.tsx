import { beforeEach, expect, jest, test } from '@jest/globals';
import { Asset } from 'expo-asset';
import { printAsync, printToFileAsync } from 'expo-print';
import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { aBusyPlan } from '#test/support/plans';
import { deleteExportedPdfs } from '@/native/printer';

import { launch, press, settle } from './launch';

const mockPdfs = new Set<string>();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return [...mockPdfs].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error('No such folder');
      mockPdfs.forEach((uri) => uri.startsWith(this.uri) && mockPdfs.delete(uri));
    }
    async move({ uri }: Entry) {
      mockPdfs.delete(this.uri);
      mockPdfs.add(uri);
    }
    text = async () => `[text of ${this.uri}]`;
    base64 = async () => `[base64 of ${this.uri}]`;
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: 'file:///cache', document: 'file:///documents' },
  };
});

function anAsset(localUri: string) {
  return { downloadAsync: async () => ({ localUri }) } as Asset;
}

const preview = () => screen.UNSAFE_getByType('WebView').props;

async function openPrintable(name: RegExp) {
  await launch('/party/mia/printables', [aBusyPlan()]);
  await press(name);
}

beforeEach(() => {
  mockPdfs.clear();
  jest.spyOn(Asset, 'fromModule').mockReturnValue(anAsset('file:///bundled'));
  jest.mocked(printAsync).mockReset().mockResolvedValue();
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockImplementation(async () => {
      mockPdfs.add('file:///cache/Print/0F3A.pdf');
      return { uri: 'file:///cache/Print/0F3A.pdf', numberOfPages: 1 };
    });
});

test('the preview inlines its files, runs no script and goes nowhere', async () => {
  await openPrintable(/Colouring placemat/);
  const { source, javaScriptEnabled, onShouldStartLoadWithRequest } = preview();

  expect(source.html).toContain('data:font/ttf;base64,[base64 of file:///bundled]');
  expect(source.html).toContain('[text of file:///bundled]');
  expect(javaScriptEnabled).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'tel:07700900123' })).toBe(false);
});

test('a picture that is only an Android resource is copied to a file first', async () => {
  jest.spyOn(Asset, 'fromModule').mockReturnValue(anAsset('assets_1f996'));
  jest.spyOn(Asset, 'fromURI').mockImplementation((name) => anAsset(`file:///cache/${name}`));
  await openPrintable(/^Bingo/);
  expect(preview().source.html).toContain(
    'data:image/webp;base64,[base64 of file:///cache/assets_1f996]',
  );
});

test('a double tap on Print makes one PDF of the previewed HTML, and prints that file', async () => {
  await openPrintable(/Colouring placemat/);
  const button = screen.getByRole('button', { name: 'Print' });
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();

  expect(jest.mocked(printToFileAsync).mock.calls).toMatchObject([
    [{ html: preview().source.html, width: 842, height: 595, margins: { top: 0 } }],
  ]);
  expect(jest.mocked(printAsync).mock.calls).toEqual([
    [{ uri: 'file:///cache/printables/mia-colouring-placemat.pdf', orientation: 'landscape' }],
  ]);
});

test('closing the print dialog is no failure, but a real failure is reported', async () => {
  await openPrintable(/Word search/);
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('Print');
  expect(screen.queryByText(/Could not print/)).toBeNull();

  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await press('Print');
  expect(screen.getByText(/Could not print/)).toBeTruthy();
});

test('files that fail to load can be retried', async () => {
  await launch('/party/mia/printables', [aBusyPlan()]);
  jest.spyOn(Asset, 'fromModule').mockImplementationOnce(() => {
    throw new Error('Disk full');
  });
  await press(/Certificate/);
  expect(screen.getByRole('button', { name: 'Print', disabled: true })).toBeTruthy();

  await press('Retry');
  expect(preview().source.html).toContain('Amara');
});

test('Export PDF shares a named file on the chosen paper, which can be deleted', async () => {
  await launch('/party/mia/run-sheet', [aBusyPlan({ childName: '../Zoë' })]);
  await press('Print');
  await press('Letter', 'radio');
  await press('Export PDF');
  await press('A4', 'radio');

  expect(jest.mocked(printToFileAsync).mock.calls).toMatchObject([
    [{ width: 612, height: 792, margins: { top: 34, bottom: 34 } }],
  ]);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/printables/zoe-run-sheet.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });

  deleteExportedPdfs();
  expect([...mockPdfs]).toEqual([]);
  expect(deleteExportedPdfs).not.toThrow();
});
