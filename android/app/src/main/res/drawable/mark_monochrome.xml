<!-- Made from assets/mark.svg by assets/make-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:name="front"
        android:fillColor="#E2E5E3"
        android:fillType="evenOdd"
        android:pathData="M30,37 H60 Q63,37 63,40 V68 Q63,71 60,71 H30 Q27,71 27,68 V40 Q27,37 30,37 Z M29.5,39.5 H60.5 V59.5 H29.5 Z M32.5,67.3 H38.5 L35.5,63 Z M42,63.2 H48 L45,67.5 Z M52.3,63.1 H56.6 V67.4 H52.3 Z" />
    <path
        android:name="readout"
        android:fillColor="#00000000"
        android:strokeColor="#FFB930"
        android:strokeWidth="2.2"
        android:strokeLineCap="round"
        android:strokeLineJoin="bevel"
        android:pathData="M35,43.7 L34,55.3 M39.9,43.7 H45.7 L44.7,55.3 H38.9 Z M39.4,49.5 H45.2 M50.4,43.7 H56.2 L55.2,55.3 H49.4 Z" />
    <path
        android:name="waves"
        android:fillColor="#00000000"
        android:strokeColor="#FFB930"
        android:strokeWidth="2.8"
        android:strokeLineCap="round"
        android:pathData="M67.6,49 A10,10 0 0 1 67.6,59 M72.5,45.8 A16,16 0 0 1 72.5,62.2 M77.4,42.6 A22,22 0 0 1 77.4,65.4" />
</vector>
