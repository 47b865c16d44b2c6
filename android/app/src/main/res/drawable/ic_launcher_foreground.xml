<!-- The paths of assets/logo.svg on the adaptive icon canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54 35V73M45 74H63M39 42Q47 42 54 38.5Q61 42 69 42M32 58L39 42L46 58M62 58L69 42L76 58"
        android:strokeColor="@color/brand_navy"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M32 58H46A7 6 0 0 1 32 58ZM62 58H76A7 6 0 0 1 62 58ZM54 32A2 2 0 1 1 54 36A2 2 0 1 1 54 32Z"
        android:fillColor="@color/brand_navy"
        android:strokeColor="@color/brand_navy"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
