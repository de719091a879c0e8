<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET"/>
  <!-- Libraries declare these. Endleaf reads only the documents that the user grants. -->
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove"/>
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove"/>
  <uses-permission android:name="android.permission.DOWNLOAD_WITHOUT_NOTIFICATION" tools:node="remove"/>
  <queries>
    <intent>
      <action android:name="android.intent.action.VIEW"/>
      <category android:name="android.intent.category.BROWSABLE"/>
      <data android:scheme="https"/>
    </intent>
  </queries>
  <application android:name=".MainApplication" android:label="@string/app_name" android:icon="@mipmap/ic_launcher" android:allowBackup="false" android:dataExtractionRules="@xml/endleaf_data_extraction" android:largeHeap="true" android:networkSecurityConfig="@xml/endleaf_network_security" tools:replace="android:allowBackup,android:supportsRtl" android:theme="@style/AppTheme" android:supportsRtl="false" android:enableOnBackInvokedCallback="false">
    <activity android:name=".MainActivity" android:configChanges="keyboard|keyboardHidden|orientation|screenSize|screenLayout|uiMode|smallestScreenSize|assetsPaths" android:launchMode="singleTask" android:windowSoftInputMode="adjustResize" android:theme="@style/Theme.App.SplashScreen" android:exported="true" android:screenOrientation="unspecified">
      <intent-filter>
        <action android:name="android.intent.action.MAIN"/>
        <category android:name="android.intent.category.LAUNCHER"/>
      </intent-filter>
      <!-- Many file managers declare comics as application/octet-stream. -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW"/>
        <category android:name="android.intent.category.DEFAULT"/>
        <data android:scheme="content"/>
        <data android:mimeType="application/epub+zip"/>
        <data android:mimeType="application/pdf"/>
        <data android:mimeType="text/plain"/>
        <data android:mimeType="application/vnd.comicbook+zip"/>
        <data android:mimeType="application/vnd.comicbook-rar"/>
        <data android:mimeType="application/x-cbz"/>
        <data android:mimeType="application/x-cbr"/>
        <data android:mimeType="application/octet-stream"/>
      </intent-filter>
      <intent-filter>
        <action android:name="android.intent.action.SEND"/>
        <action android:name="android.intent.action.SEND_MULTIPLE"/>
        <category android:name="android.intent.category.DEFAULT"/>
        <data android:mimeType="application/epub+zip"/>
        <data android:mimeType="application/pdf"/>
        <data android:mimeType="text/plain"/>
        <data android:mimeType="application/vnd.comicbook+zip"/>
        <data android:mimeType="application/vnd.comicbook-rar"/>
        <data android:mimeType="application/x-cbz"/>
        <data android:mimeType="application/x-cbr"/>
        <data android:mimeType="application/octet-stream"/>
      </intent-filter>
    </activity>
  </application>
</manifest>
