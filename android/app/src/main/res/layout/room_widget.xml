<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <!-- RemoteViews can tint an image on every Android version, but not a background. -->
    <ImageView
        android:id="@+id/tint"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_background" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:gravity="center_vertical"
        android:orientation="horizontal"
        android:paddingHorizontal="14dp">

        <ImageView
            android:id="@+id/artwork"
            android:layout_width="60dp"
            android:layout_height="60dp"
            android:background="@drawable/widget_artwork_background"
            android:clipToOutline="true"
            android:importantForAccessibility="no"
            android:scaleType="centerCrop" />

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginHorizontal="12dp"
            android:layout_weight="1"
            android:orientation="vertical">

            <TextView
                android:id="@+id/room"
                style="@style/WidgetText"
                android:fontFamily="sans-serif-medium" />

            <TextView
                android:id="@+id/title"
                style="@style/WidgetText.Title" />

            <TextView
                android:id="@+id/artist"
                style="@style/WidgetText" />

            <TextView
                android:id="@+id/outdated"
                style="@style/WidgetText"
                android:text="@string/status_may_be_outdated"
                android:textSize="11sp"
                android:visibility="gone" />
        </LinearLayout>

        <ImageView
            android:id="@+id/state"
            android:layout_width="40dp"
            android:layout_height="40dp"
            android:background="@drawable/widget_badge_background"
            android:padding="10dp" />
    </LinearLayout>
</FrameLayout>
