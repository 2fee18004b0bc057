<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/widget_text_primary"
        android:pathData="M6,4h4.5v16H6ZM13.5,4H18v16h-4.5Z" />
</vector>
