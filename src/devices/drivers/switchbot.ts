import { ASK_POWER, decodePower, encodePower, PLUG } from '@/core/devices/codecs/switchbot';
import { DeviceTrouble, type Driver } from '../driver';
import { until } from '../waiting';

const REPLY_MS = 3000;

export const plugDriver: Driver = {
  id: 'switchbot-plug',
  services: [PLUG.service],
  guess({ serviceData, companyId }) {
    const model = serviceData[PLUG.advertised]?.[0];
    const isPlug = model === undefined ? companyId === PLUG.companyId : (model & 0x7f) === PLUG.model;
    return isPlug ? 'mediaWall' : undefined;
  },
  types: (link) => (link.has(PLUG.write) && link.has(PLUG.notify) ? ['mediaWall'] : []),

  async attach({ channel, current, report }) {
    await channel.subscribe(PLUG.notify, (bytes) => {
      const powered = decodePower(bytes);
      if (powered !== undefined) report({ powered });
    });
    await channel.write(PLUG.write, ASK_POWER);
    if (!(await until(() => current().powered !== undefined, REPLY_MS))) throw new DeviceTrouble('noAnswer');
    return {
      async run(command, errand) {
        if (command.kind !== 'power') return;
        await errand.write(PLUG.write, encodePower(command.on));
        if (!(await until(() => current().powered === command.on, REPLY_MS))) throw new DeviceTrouble('ignored');
      },
    };
  },
};
