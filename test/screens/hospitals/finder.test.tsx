import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createHospitalAt, ORIGIN } from '../../factories/hospital';
import { openTab, press, typeText } from '../../support/actions';
import { findListedHospitals, openFinder, SEARCH_FIELD } from './support';

const MINUTE_MS = 60_000;
const alder = createHospitalAt(2, { name: 'Alder', traumaLevel: 4 });
const birch = createHospitalAt(8, { name: 'Birch', traumaLevel: 1, phone: '' });
const salem = {
  name: 'Salem, OR',
  county: 'Marion',
  ...ORIGIN,
  lat: birch.lat,
};

const rejectPositionRequest = () =>
  Promise.reject(new Error('No position fix'));

afterEach(() => jest.restoreAllMocks());

describe('list', () => {
  test('shows distance and capabilities, nearest first', async () => {
    await openFinder([birch, alder]);

    expect(await findListedHospitals()).toEqual([
      'Alder, 1.2 mi straight-line, Trauma IV',
      'Birch, 5.0 mi straight-line, Trauma I',
    ]);
  });

  test('a trauma chip keeps that level or better', async () => {
    await openFinder([alder, birch]);

    await press('Trauma', 'checkbox');
    await press('Trauma II or better', 'radio');

    expect(await findListedHospitals()).toEqual([
      expect.stringContaining('Birch'),
    ]);
  });

  test('offers the nearest capable hospital beyond the radius', async () => {
    await openFinder([alder, createHospitalAt(200, { burn: true })]);

    await press('Burn', 'checkbox');

    expect(screen.getByText('No match within 93 mi')).toBeVisible();
    expect(screen.getByText('Nearest beyond 93 mi')).toBeVisible();
    expect(screen.getByText('124 mi')).toBeVisible();
  });

  test('a diversion appears after a live update', async () => {
    const app = await openFinder([alder]);

    app.server.publish('hospital', {
      ...alder,
      diversionNote: 'CT down',
      diversionExpiresAt: new Date(Date.now() + 60 * MINUTE_MS).toISOString(),
    });
    await app.sync();

    expect(await screen.findByText('CT down')).toBeVisible();
  });

  test('Call dials the hospital', async () => {
    const { device } = await openFinder([alder]);

    await press('Call Alder');

    expect(device.links.open).toHaveBeenCalledWith('tel:5415550100');
  });

  test('Call is disabled without a phone number', async () => {
    await openFinder([birch]);

    expect(await screen.findByLabelText('Call Birch')).toBeDisabled();
  });

  test('Directions opens the maps app of the platform', async () => {
    const { device } = await openFinder([alder]);

    await press('Directions to Alder');

    expect(device.links.open).toHaveBeenCalledWith(
      expect.stringContaining(
        Platform.OS === 'ios' ? 'maps.apple.com' : 'google.com/maps',
      ),
    );
  });

  test('an agency without hospitals gets an explanation', async () => {
    await openFinder([]);

    expect(await screen.findByText('No hospitals yet')).toBeVisible();
  });
});

describe('map', () => {
  test('a marker opens the details of its hospital', async () => {
    await openFinder([alder, { ...birch, address: '8 Birch Rd' }]);

    fireEvent.press(await screen.findByLabelText('Map marker 2, Birch'));

    expect(await screen.findByText('8 Birch Rd')).toBeVisible();
  });

  test('without a key a note replaces it', async () => {
    await openFinder([alder], { hasMapsKey: false });

    expect(await screen.findByText(/The map isn’t available/)).toBeVisible();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  test('offline a note replaces it and the list works', async () => {
    const app = await openFinder([alder]);

    await app.setOnline(false);

    expect(screen.getByText(/The map needs a connection/)).toBeVisible();
    expect(await findListedHospitals()).toHaveLength(1);
  });
});

describe('location', () => {
  test('is requested only after the explanation', async () => {
    const { device } = await openFinder([alder], {
      location: { access: 'undetermined' },
    });
    await screen.findByText('Find the nearest hospital');
    expect(device.location.access).toBe('undetermined');

    await press('Allow location');

    expect(await findListedHospitals()).toHaveLength(1);
  });

  test.each(['blocked', 'servicesOff'] as const)(
    'when %s, offers the settings',
    async (access) => {
      const { device } = await openFinder([alder], { location: { access } });

      await press('Open settings');

      expect(device.location.openSettingsCount).toBe(1);
    },
  );

  test('a failed fix is explained beside the place search', async () => {
    await openFinder([alder], {
      location: { getCurrentPosition: rejectPositionRequest },
    });

    expect(await screen.findByText('Can’t get your location')).toBeVisible();
    expect(screen.getByLabelText(SEARCH_FIELD)).toBeVisible();
  });

  test('is refreshed after two minutes', async () => {
    const { device } = await openFinder([alder, birch]);
    await findListedHospitals();
    device.location.currentPosition = {
      ...ORIGIN,
      lat: birch.lat,
      accuracyMeters: 10,
    };

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * MINUTE_MS + 1);

    expect(await screen.findByLabelText(/^Birch, 0.0 mi/)).toBeVisible();
  });

  test('a stale position is labelled with its age', async () => {
    const measuredAt = Date.now() - 14 * MINUTE_MS;
    const lastKnownPosition = { ...ORIGIN, accuracyMeters: 10, measuredAt };
    await openFinder([alder], {
      location: {
        getCurrentPosition: rejectPositionRequest,
        lastKnownPosition,
      },
    });

    expect(
      await screen.findByText('Last known location, 14 min ago'),
    ).toBeVisible();
  });

  test('an approximate position is labelled with its radius', async () => {
    await openFinder([alder], {
      location: { currentPosition: { ...ORIGIN, accuracyMeters: 5000 } },
    });

    expect(await screen.findByText('Approximate, within 3.1 mi')).toBeVisible();
  });

  test('is never sent to the server or stored', async () => {
    const { server, device } = await openFinder([alder], {
      location: {
        currentPosition: { ...ORIGIN, lat: 44.01234, accuracyMeters: 5 },
      },
    });
    await findListedHospitals();

    expect(
      JSON.stringify([server.requests, [...device.storage.values]]),
    ).not.toContain('44.012');
  });
});

describe('place search', () => {
  async function chooseSalem() {
    const app = await openFinder([alder, birch], {
      location: { access: 'denied' },
    });
    app.server.route('GET /places', () => [salem]);
    await typeText(SEARCH_FIELD, 'salem');
    await press(/^Salem, OR/);
    return app;
  }

  test('sorts by distance from the chosen place', async () => {
    await chooseSalem();

    expect(screen.getByText('Near Salem, OR')).toBeVisible();
    expect((await findListedHospitals())[0]).toMatch(/^Birch, 0.0 mi/);
  });

  test('offers a recent place offline, after a restart', async () => {
    const app = await chooseSalem();
    await app.setOnline(false);
    await app.restart();
    await openTab('Hospitals');

    await press(/^Salem, OR/);

    expect(screen.getByText('Near Salem, OR')).toBeVisible();
  });

  test('a hospital can be the origin offline', async () => {
    const app = await openFinder([alder, birch], {
      location: { access: 'blocked' },
    });
    await app.setOnline(false);

    await press(/^Birch/);
    await press('Find hospitals near here');

    expect((await findListedHospitals())[1]).toMatch(/^Alder, 3.7 mi/);
  });

  test('a failed search can be retried', async () => {
    const { server } = await openFinder([alder], {
      location: { access: 'denied' },
    });
    server.failRoute('GET /places', 503, 'unavailable');
    await typeText(SEARCH_FIELD, 'salem');
    await screen.findByText('Place search didn’t work');
    server.route('GET /places', () => [salem]);

    await press('Retry');

    expect(await screen.findByText('Salem, OR')).toBeVisible();
  });
});
