<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingHorizontal="14dp">

    <ImageView
        android:layout_width="60dp"
        android:layout_height="60dp"
        android:background="@drawable/widget_artwork_background"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_artwork_placeholder" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginStart="12dp"
        android:orientation="vertical">

        <TextView
            style="@style/WidgetText.Title"
            android:text="@string/room_widget_empty_title" />

        <TextView
            style="@style/WidgetText"
            android:maxLines="2"
            android:text="@string/room_widget_empty_message" />
    </LinearLayout>
</LinearLayout>
