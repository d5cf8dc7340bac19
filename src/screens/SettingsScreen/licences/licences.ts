import licenceTexts from './licenceTexts.json';
import mitComponents from './mitComponents.json';

interface LicensedComponent {
  name: string;
  notice: string;
  /** The npm packages that the entry covers. A test compares them with package.json. */
  packages?: string[];
}

/** Legal notices are not translated. */
export interface Licence {
  name: string;
  summary: string;
  components: LicensedComponent[];
  paragraphs: string[];
}

export const LICENCES: Licence[] = [
  {
    name: 'GNU LGPL 2.1 or later',
    summary: 'libVLC',
    components: [
      {
        name: 'libVLC for Android',
        notice:
          '© VLC authors and VideoLAN. Used unmodified. Source code: code.videolan.org/videolan/libvlcjni',
      },
      {
        name: 'MobileVLCKit for iOS',
        notice:
          '© VLC authors and VideoLAN. Used unmodified. Source code: code.videolan.org/videolan/VLCKit',
      },
    ],
    paragraphs: licenceTexts.lgpl,
  },
  {
    name: 'SIL Open Font License 1.1',
    summary: 'Figtree',
    components: [{ name: 'Figtree', notice: '© 2022 The Figtree Project Authors' }],
    paragraphs: licenceTexts.ofl,
  },
  {
    name: 'ISC License',
    summary: 'Lucide icons',
    components: [{ name: 'Lucide', notice: '© 2020 Lucide Contributors' }],
    paragraphs: licenceTexts.isc,
  },
  {
    name: 'MIT License',
    summary: 'React Native, Expo and others',
    components: mitComponents,
    paragraphs: licenceTexts.mit,
  },
  {
    name: 'Apache License 2.0',
    summary: 'Media3, OkHttp and others',
    components: [
      { name: 'AndroidX and Media3 (ExoPlayer)', notice: '© The Android Open Source Project' },
      { name: 'OkHttp and Okio', notice: '© Square, Inc.' },
      { name: 'Kotlin standard library and coroutines', notice: '© JetBrains s.r.o.' },
      { name: 'AndroidSVG', notice: '© Paul LeBeau, Cave Rock Software Ltd.' },
      { name: 'Folly', notice: '© Meta Platforms, Inc. and affiliates' },
    ],
    paragraphs: licenceTexts.apache,
  },
  {
    name: 'BSD Licenses',
    summary: 'Glide, libwebp and others',
    components: [
      { name: 'Glide (2-clause)', notice: '© 2014 Google, Inc.' },
      { name: 'libavif (2-clause)', notice: '© 2019 Joe Drago' },
      { name: 'dav1d (2-clause)', notice: '© VideoLAN and dav1d authors' },
      { name: 'libwebp (3-clause)', notice: '© 2010 Google Inc.' },
      { name: 'glog and double-conversion (3-clause)', notice: '© Google Inc.' },
      { name: 'hoist-non-react-statics (3-clause)', notice: '© 2015 Yahoo! Inc.' },
    ],
    paragraphs: licenceTexts.bsd,
  },
];
