<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/widget_text_secondary"
        android:pathData="M12,7h3.5v2H13v6a2,2 0,1 1,-1,-1.73Z" />
</vector>
