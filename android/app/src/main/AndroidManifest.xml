<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.ACCESS_LOCAL_NETWORK" />
    <!-- WebRTC watches and requests networks. -->
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" />
    <uses-permission android:name="android.permission.CHANGE_NETWORK_STATE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK" />

    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:theme="@style/AppTheme"
      android:networkSecurityConfig="@xml/network_security_config"
      android:supportsRtl="true">
      <activity
        android:name=".MainActivity"
        android:label="@string/app_name"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:launchMode="singleTask"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <data android:scheme="musicremote" android:host="room" />
        </intent-filter>
      </activity>
      <service
        android:name=".surfaces.RoomSessionService"
        android:foregroundServiceType="mediaPlayback"
        android:exported="false">
        <intent-filter>
            <action android:name="androidx.media3.session.MediaSessionService" />
        </intent-filter>
      </service>
      <receiver
        android:name=".surfaces.RoomWidgetProvider"
        android:label="@string/room_widget_name"
        android:exported="false">
        <intent-filter>
            <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
        </intent-filter>
        <meta-data
          android:name="android.appwidget.provider"
          android:resource="@xml/room_widget_info" />
      </receiver>
      <service
        android:name="com.swmansion.audioapi.system.CentralizedForegroundService"
        android:foregroundServiceType="mediaPlayback"
        android:stopWithTask="true"
        android:exported="false" />
      <!-- react-native-webrtc declares a screen capture service, which the app never starts. -->
      <service android:name="com.oney.WebRTCModule.MediaProjectionService" tools:node="remove" />
      <!-- By default the web view sends lookups and usage statistics to Google. -->
      <meta-data android:name="android.webkit.WebView.EnableSafeBrowsing" android:value="false" />
      <meta-data android:name="android.webkit.WebView.MetricsOptOut" android:value="true" />
      <!-- From Android 11, Sentry reports ANRs even with native crash handling off, and without beforeSend. -->
      <meta-data android:name="io.sentry.anr.enable" android:value="false" />
    </application>
</manifest>
