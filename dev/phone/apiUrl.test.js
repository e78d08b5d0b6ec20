import { NativeModules } from 'react-native';
import { getApiUrl } from './apiUrl';

test.each(['localhost', '10.0.2.2', '192.168.1.20'])(
  'uses the API port on the Metro host %s',
  host => {
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
      scriptURL: `http://${host}:8081/dev/index.bundle?dev=true`,
    });

    expect(getApiUrl()).toBe(`http://${host}:8000`);
  },
);
