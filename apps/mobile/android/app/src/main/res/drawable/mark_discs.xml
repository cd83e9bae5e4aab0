<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="28"
    android:viewportHeight="28">
    <path
        android:pathData="M8,9v10M12,7v14M20,9v10"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2.4" />
    <path
        android:pathData="M16,5v12"
        android:strokeColor="#FFC857"
        android:strokeLineCap="round"
        android:strokeWidth="2.4" />
</vector>
