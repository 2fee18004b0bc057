<resources>
    <string name="room_widget_name">Room</string>
    <string name="room_widget_description">See what’s playing in a room and open it with one tap.</string>
    <string name="room_widget_empty_title">No room yet</string>
    <string name="room_widget_empty_message">Open the app to choose one.</string>
    <string name="status_may_be_outdated">Status may be outdated</string>
    <string name="nothing_playing">Nothing playing</string>
    <string name="playing">Playing</string>
    <string name="paused">Paused</string>

    <color name="widget_background">#28282F</color>
    <color name="widget_raised">#24FFFFFF</color>
    <color name="widget_text_primary">#FFFFFF</color>
    <color name="widget_text_secondary">#C7FFFFFF</color>

    <style name="WidgetText">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/widget_text_secondary</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/widget_text_primary</item>
        <item name="android:textSize">16sp</item>
    </style>
</resources>
