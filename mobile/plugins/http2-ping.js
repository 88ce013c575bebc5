const { withMainApplication } = require('expo/config-plugins');

const START_OF_APP = '    super.onCreate()\n';
const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';

// A ping waits behind a photo that is going up, so a shorter time would end slow uploads.
const USE_PINGS = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .pingInterval(60, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }
`;

/**
 * A config plugin that has Android ping its HTTP/2 connections. Without pings, one that a carrier
 * has silently dropped is used for every retry, and reports stay unsent with good signal.
 */
module.exports = (config) =>
  withMainApplication(config, (project) => {
    const source = project.modResults.contents.replace(USE_PINGS, '');
    if (!source.includes(START_OF_APP))
      throw new Error("Expo's MainApplication has changed shape.");
    project.modResults.contents = source.replace(START_OF_APP, START_OF_APP + USE_PINGS);
    return project;
  });
