<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The window repeats the launch screen until the first screen covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/is_light</item>

        <item name="colorAccent">@color/action</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="alertDialogTheme">@style/PickerDialog</item>
        <item name="android:spinnerDropDownItemStyle">@style/PickerRow</item>
    </style>

    <style name="PickerDialog" parent="ThemeOverlay.AppCompat.Dialog.Alert">
        <item name="android:windowBackground">@drawable/picker_dialog</item>
        <item name="android:textColorPrimary">@color/text</item>
    </style>

    <!-- Rows take the activity's theme and not the dialog's. -->
    <style name="PickerRow" parent="Widget.AppCompat.DropDownItem.Spinner">
        <item name="android:textColor">@color/text</item>
    </style>
</resources>
