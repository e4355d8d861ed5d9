export const controls = {
  sections: {
    lights: 'Lights',
    climate: 'Climate',
    curtains: 'Curtains',
  },
  pending: 'Sending…',
  state: {
    on: 'On',
    off: 'Off',
    open: 'Fully open',
    partlyOpen: '%{percentage} open',
    closed: 'Closed',
    unknown: 'No status yet',
  },
  brightness: 'Brightness: %{name}',
  position: 'Position: %{name}',
  curtain: {
    open: 'Open',
    stop: 'Stop',
    close: 'Close',
  },
  aircon: {
    temperature: 'temperature',
    currentTemperature: 'Room is %{temperature}',
    mode: 'Mode',
    modes: {
      cool: 'Cool',
      heat: 'Heat',
      fan: 'Fan',
      auto: 'Auto',
    },
    fanSpeed: 'Fan speed',
    fanSpeeds: {
      low: 'Low',
      med: 'Medium',
      high: 'High',
      auto: 'Auto',
    },
  },
};
