<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M3,8V7.5a3,3 0,0 1,3 -3h1V3a1,1 0,0 1,2 0v1.5h6V3a1,1 0,0 1,2 0v1.5h1a3,3 0,0 1,3 3V8zM3,9h18v10a3,3 0,0 1,-3 3H6a3,3 0,0 1,-3 -3zM12,11.1l1.4,2.9 3.2,0.45 -2.3,2.25 0.55,3.2L12,18.4l-2.85,1.5 0.55,-3.2 -2.3,-2.25 3.2,-0.45z" />
    </group>
</vector>
