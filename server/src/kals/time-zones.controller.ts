import { Controller, Get } from '@nestjs/common';
import { getTimeZones } from '@vvo/tzdb';
import {
  timeZoneOptionSchema,
  type TimeZoneOption,
} from '@woolgather/domain/kals/records';
import { definePage, type Page } from '@woolgather/domain/pagination';
import { Access } from '../access/access.decorators.ts';
import { Clock } from '../core/clock.ts';
import { Returns } from '../core/http/decorators.ts';

/** The choices for a KAL's time zone, from west to east. Hermes has no `Intl.supportedValuesOf`. */
@Controller('time-zones')
export class TimeZonesController {
  constructor(private readonly clock: Clock) {}

  @Get()
  @Access('member')
  @Returns(definePage(timeZoneOptionSchema))
  listTimeZones(): Page<TimeZoneOption> {
    const items = getTimeZones({
      includeUtc: true,
      date: this.clock.now(),
    }).map(zone => ({
      name: zone.name,
      commonName: zone.alternativeName,
      country: zone.countryName,
      cities: zone.mainCities,
      offsetMinutes: zone.currentTimeOffsetInMinutes,
    }));
    return { items, nextCursor: null };
  }
}
